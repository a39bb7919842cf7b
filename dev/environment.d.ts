declare module '*.css';

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_DEV_SERVER?: string;
    HOST?: string;
    INIT_CWD?: string;
    PORT?: string;
  }
}
