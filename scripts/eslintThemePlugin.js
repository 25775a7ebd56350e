// ESLint rules for the theme. Without a type checker, a misspelt token would draw a default colour.
import { PALETTES } from '../src/theme/palettes.js';

const COLOR_NAME = '/^color$|Color$/';
const TOKEN_COMPONENT = 'JSXOpeningElement[name.name=/^(AppText|MemberText|Icon|Lattice|Screen)$/]';
const THEMED_SHEET = "VariableDeclarator[id.name='createStyles']";
const STYLE_SCOPE =
  ':matches(VariableDeclarator[id.name=/styles?$/i], JSXAttribute[name.name=/style$/i])';

/** Returns the string literals that the expression `node` can evaluate to. */
function listStringLiterals(node) {
  switch (node?.type) {
    case 'Literal':
      return typeof node.value === 'string' ? [node] : [];
    case 'JSXExpressionContainer':
      return listStringLiterals(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStringLiterals);
    default:
      return [];
  }
}

const knownTokens = {
  create(context) {
    function checkToken(node, token) {
      if (!Object.hasOwn(PALETTES.light, token)) {
        context.report({ node, message: `"${token}" is not a token of src/theme/palettes.js.` });
      }
    }
    function checkLiterals(expression) {
      listStringLiterals(expression).forEach(literal => checkToken(literal, literal.value));
    }
    return {
      "MemberExpression[object.name='colors'][computed=false]": node =>
        checkToken(node, node.property.name),
      [`JSXAttribute[name.name=${COLOR_NAME}]`]: node => checkLiterals(node.value),
      [`Property[key.name=${COLOR_NAME}]`]: node => checkLiterals(node.value),
      [`AssignmentPattern[left.name=${COLOR_NAME}]`]: node => checkLiterals(node.right),
      [`${TOKEN_COMPONENT} > JSXAttribute[name.name=${COLOR_NAME}] Identifier[name='colors']`]:
        node => context.report({ node, message: "This prop takes a token's name, not its value." }),
    };
  },
};

const logicalDirections = {
  create: context => ({
    [`${STYLE_SCOPE} Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]`]:
      node =>
        context.report({ node, message: `Replace ${node.key.name} with its start or end form.` }),
  }),
};

// react-native/no-unused-styles reads only StyleSheet.create.
const noUnusedStyles = {
  create(context) {
    const declaredKeys = [];
    const usedNames = new Set();
    return {
      [`${THEMED_SHEET} > ArrowFunctionExpression > ObjectExpression > Property`]: node =>
        declaredKeys.push(node.key),
      "MemberExpression[object.name='styles']": node => usedNames.add(node.property.name),
      'Program:exit'() {
        for (const node of declaredKeys.filter(key => !usedNames.has(key.name))) {
          context.report({ node, message: `styles.${node.name} is unused.` });
        }
      },
    };
  },
};

export const themePlugin = {
  rules: {
    'known-tokens': knownTokens,
    'logical-directions': logicalDirections,
    'no-unused-styles': noUnusedStyles,
  },
};
