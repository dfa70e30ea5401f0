export const sync = {
  storage: {
    notRead: 'The records on this device could not be read. Nothing has been erased.',
    notSaved: 'Not saved: this device could not store it. Free some space, then try again.',
    notDeleted: 'Not deleted: this device could not store the change. Free some space, then try again.',
  },
};
