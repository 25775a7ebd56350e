// On a phone, onLayout also reports a view that has moved. react-native-web only observes sizes, so
// FlatList would keep the old offsets of its rows after one is inserted before them.
function reportMovedViews() {
  window.ResizeObserver = class extends ResizeObserver {
    observedElements = new WeakSet();

    constructor(callback) {
      super((entries, observer) => {
        callback(entries, observer);
        const children = entries.flatMap(entry => [...entry.target.children]);
        for (const child of children.filter(element => observer.observedElements.has(element))) {
          observer.unobserve(child);
          observer.observe(child);
        }
      });
    }

    observe(element, options) {
      this.observedElements.add(element);
      super.observe(element, options);
    }

    unobserve(element) {
      this.observedElements.delete(element);
      super.unobserve(element);
    }
  };
}

// The browser's scroll anchoring stands in for maintainVisibleContentPosition, except at offset 0.
function keepScrollAnchoring({ target }) {
  if (target.scrollTop === 0 && target.querySelector('[data-testid="newer-page-status"]')) {
    target.scrollTop = 1;
  }
}

/** Makes a FlatList keep its position and measurements when rows are inserted, as on a phone. */
export function matchNativeListLayout() {
  reportMovedViews();
  window.addEventListener('scroll', keepScrollAnchoring, { capture: true });
}
