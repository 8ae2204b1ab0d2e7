const element = (tag, properties, ...children) => {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
};

const button = (label, onclick) => element('button', {onclick}, label);

const toggle = (label, checked, onChange) =>
  element(
    'label',
    {},
    element('input', {
      type: 'checkbox',
      checked,
      onchange: ({target}) => onChange(target.checked),
    }),
    label,
  );

const spaced = nodes => nodes.flatMap(node => [node, ' ']);

export {button, spaced, toggle};
