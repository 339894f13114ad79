import castArray from 'lodash/castArray.js';
import escape from 'lodash/escape.js';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  return castArray(value)
    .map((item) => (item instanceof Markup ? item.text : escape(item || '')))
    .join('');
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
