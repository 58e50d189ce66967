export const shopping = {
  newList: "New list",
  startList: "Start a shopping list",
  noLists: {
    title: "No lists yet",
    message: "Note what you need, then tick it off in the shop.",
  },
  moreLists: {
    one: "%{count} more list",
    other: "%{count} more lists",
  },
  progress: "%{checkedCount} of %{itemCount} ticked",
  namesAndMore: "%{names} and %{count} more",
  noItemsYet: "Nothing on it yet",
  inBasket: "In the basket",
  allInBasket: "All in the basket",
  noItems: {
    title: "What do you need?",
    message: "Type an item below, or paste a whole list.",
  },
  menu: {
    open: "More",
    openFor: "More for “%{name}”",
    clearChecked: "Clear ticked items",
    uncheckAll: "Uncheck all",
    rename: "Rename list",
    delete: "Delete list",
  },
  clearQuestion: {
    one: "Clear %{count} ticked item?",
    other: "Clear %{count} ticked items?",
  },
  cleared: {
    one: "%{count} item cleared",
    other: "%{count} items cleared",
  },
  added: {
    one: "%{count} item added",
    other: "%{count} items added",
  },
  uncheckedAll: "All items unchecked",
  shareFailed: "Sharing didn’t open. Try again.",
  listForm: {
    name: "Name of the list",
    nameRequired: "Give the list a name.",
    create: "Create list",
  },
  itemForm: {
    title: "Edit item",
    openFor: "Edit “%{name}”",
    name: "Item",
    nameRequired: "Add the name of the item.",
    quantity: "Quantity",
    unit: "Unit",
  },
  addBar: {
    label: "Add an item",
    placeholder: "Add an item, like “2 l milk”",
    addSuggestion: "Add %{name}",
    rejected: {
      one: "This line isn’t on the list yet. %{reason}",
      other: "%{count} lines aren’t on the list yet. For the first: %{reason}",
    },
  },
} as const;
