/// <reference types="vite/client" />

/** Defined in vite.config.mts. */
declare const SERVER_URL: string;
declare const TEXT_SCALE: number;
