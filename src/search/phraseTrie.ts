/** A trie whose edges are words. `values` belong to the phrase that ends at this node. */
export interface PhraseNode<Value> {
  values: Value[];
  children: Map<string, PhraseNode<Value>> | null;
}

export function createPhraseNode<Value>(): PhraseNode<Value> {
  return { values: [], children: null };
}

/** Returns the node for `words`, creating it and its ancestors if needed. */
export function insertPhrase<Value>(root: PhraseNode<Value>, words: string[]): PhraseNode<Value> {
  let node = root;
  for (const word of words) {
    node.children ??= new Map();
    let child = node.children.get(word);
    if (!child) {
      child = createPhraseNode();
      node.children.set(word, child);
    }
    node = child;
  }
  return node;
}
