/** A Babel plugin that turns `import(path)` into a promise of `require(path)`. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.node.callee.type !== "Import") return;
      call.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});
