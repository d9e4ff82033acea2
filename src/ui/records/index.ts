export * from './LabelId';
export * from './LocationLine';
export * from './PhotoThumbnail';
