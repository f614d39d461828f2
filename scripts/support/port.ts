import { tryPort } from '@gym/backend/scripts/ports';

const DEFAULT_PORT = 4000;

/** `PORT`, checked before any long work so that a taken one is known at once. */
export async function usablePort(host: string): Promise<string> {
  const port = process.env.PORT || DEFAULT_PORT;
  try {
    return String(await tryPort(Number(port), host));
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new Error(
      isTaken
        ? `Port ${port} is taken. Stop the program that uses it, or set PORT to another number.`
        : `Cannot listen on port "${port}". Set PORT to a number from 1024 to 65535.`,
    );
  }
}
