export const feedKeys = {
  home: ['feed', 'home'],
  livePage: (authorChunks) => ['feed', 'home', 'livePage', authorChunks],
  pages: (authorChunks) => ['feed', 'home', 'pages', authorChunks],
  stories: (authorChunks) => ['feed', 'home', 'stories', authorChunks],
  author: (authorType, authorId) => ['feed', 'author', authorType, authorId],
  authorPosts: (authorType, authorId, kinds = null) => [
    ...feedKeys.author(authorType, authorId),
    kinds,
  ],
  ownReaction: (postId) => ['feed', 'ownReaction', postId],
  mediaPreparation: ['feed', 'mediaPreparation'],
  reactionChange: ['feed', 'reactionChange'],
  uploadRemoval: (url) => ['feed', 'uploadRemoval', url],
  cameraPermission: ['feed', 'cameraPermission'],
  activeUpload: ['feed', 'activeUpload'],
};
