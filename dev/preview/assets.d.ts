// `vite/client` is not referenced: its type for `*.png` conflicts with the app's.
declare module '*.css';

declare module '*.svg' {
  const url: string;
  export default url;
}

declare module '*?url' {
  const url: string;
  export default url;
}
