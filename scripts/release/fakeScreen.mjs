import {lenient, WINDOW} from './fakeModules.mjs';

const FRAME = {x: 0, y: 0, ...WINDOW};
const INSETS = {top: 48, bottom: 24, left: 0, right: 0};

const flatten = nodes =>
  nodes.flatMap(node => [node, ...flatten(node.children)]);

const withProps = (node, props) => ({
  ...node,
  props: {...node.props, ...props},
});

/** Stands in for Fabric: keeps the tree that React commits, and draws nothing. */
export function fakeScreen(later) {
  let roots = [];
  let send;

  const manager = lenient({
    registerEventHandler: handler => (send = handler),
    createNode(_tag, name, _root, props, target) {
      if (name === 'RNCSafeAreaProvider') {
        later(() =>
          send(target, 'topInsetsChange', {insets: INSETS, frame: FRAME}),
        );
      }
      if (props?.onLayout) {
        later(() => send(target, 'topLayout', {layout: FRAME}));
      }
      return {props: props ?? {}, target, children: []};
    },
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildren: node => ({...node, children: []}),
    cloneNodeWithNewChildrenAndProps: (node, props) =>
      withProps({...node, children: []}, props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_, set) => (roots = set),
  });

  return {
    manager,
    views: () => flatten(roots),
    tap: ({target}) => send(target, 'topClick', {}),
  };
}
