/** Returns the index of the first term that is not below `text`. */
function findLowerBound(sortedTerms, text) {
  let lowIndex = 0;
  let highIndex = sortedTerms.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (sortedTerms[middleIndex] < text) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function findTermsByPrefix(sortedTerms, prefix) {
  return sortedTerms.slice(
    findLowerBound(sortedTerms, prefix),
    findLowerBound(sortedTerms, `${prefix}\uffff`),
  );
}

/** Returns the distinct characters that follow `prefix` in the terms. */
function findNextCharacters(sortedTerms, prefix) {
  const characters = [];
  let index = findLowerBound(sortedTerms, `${prefix}\u0000`);
  while (sortedTerms[index]?.startsWith(prefix)) {
    const character = sortedTerms[index][prefix.length];
    characters.push(character);
    index = findLowerBound(sortedTerms, `${prefix}${character}\uffff`);
  }
  return characters;
}

/** Returns the terms that start with `word` after one deletion, swap, substitution or insertion. */
export function findTermsWithOneTypo(sortedTerms, word) {
  const corrections = new Set();
  for (let index = 0; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    corrections.add(head + tail);
    corrections.add(head + tail.slice(0, 1) + word[index] + tail.slice(1));
    for (const character of findNextCharacters(sortedTerms, head)) {
      corrections.add(head + character + tail);
      corrections.add(head + character + word[index] + tail);
    }
  }
  return [...corrections].flatMap((correction) => findTermsByPrefix(sortedTerms, correction));
}
