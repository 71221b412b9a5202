/** Vite serves the file and exports its URL. */
declare module '*?url' {
  const url: string;
  export default url;
}
