import './services/validation';
// A background launch renders no route, so the task is defined before the router starts.
import './services/push/backgroundFetch';
import 'expo-router/entry';
