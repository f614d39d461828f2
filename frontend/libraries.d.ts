// The package's index also loads its circle, pie and spinner.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
