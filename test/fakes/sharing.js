/** `sharedViews` lists the views handed to the share sheet. While `isFailing`, sharing rejects. */
export function createFakeSharing() {
  const sharing = {
    sharedViews: [],
    isFailing: false,

    async shareViewAsImage(view) {
      if (sharing.isFailing) throw new Error('Fake sharing failure');
      sharing.sharedViews.push(view);
    },
  };
  return sharing;
}
