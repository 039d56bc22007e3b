declare module 'xlsx/dist/xlsx.mini.min' {
  export * from 'xlsx';
}
