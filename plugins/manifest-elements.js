/**
 * Returns `elements` with exactly one element for each of `names`, so that a repeated prebuild adds
 * no duplicates.
 *
 * @template {{ $: { 'android:name': string } }} Element
 * @param {Element[] | undefined} elements
 * @param {string[]} names values of `android:name`
 * @param {Record<string, string>} attributes the other attributes of each named element
 * @returns {(Element | { $: { 'android:name': string } })[]}
 */
function upsertElements(elements, names, attributes) {
  return [
    ...(elements ?? []).filter((element) => !names.includes(element.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, ...attributes } })),
  ];
}

module.exports = { upsertElements };
