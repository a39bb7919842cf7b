declare module '*.css';

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_DEV_SERVER?: string;
    HOST?: string;
    PORT?: string;
  }
}
