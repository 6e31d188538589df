export * from './account.ts';
export * from './filter.ts';
export * from './live-match.ts';
export * from './problem.ts';
export * from './sample-matches.ts';
export * from './settings.ts';
export * from './sync-document.ts';
export * from './sync-edits.ts';
export { acceptReply, acceptUpload, mergeDocuments, sameDocuments } from './sync-merge.ts';
