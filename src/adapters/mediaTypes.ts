export interface MediaAdapters {}
