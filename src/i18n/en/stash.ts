export const stash = {
  addYarn: 'Add yarn',
  newYarn: 'New yarn',
  editYarn: 'Edit yarn',
  searchPlaceholder: 'Name, color or fiber',
  empty: {
    title: 'Your stash is empty',
    message: 'Add a yarn, and Woolsage keeps track of what is left as you knit.',
  },
  fields: {
    gramsPerSkein: 'Grams per skein',
    lengthPerSkein: 'Length per skein',
    skeinCount: 'Skeins',
  },
};
