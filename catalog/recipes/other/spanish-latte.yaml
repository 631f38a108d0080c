title: سبانش لاتيه
aliases: [سبانيش لاتيه, لاتيه إسباني, آيس سبانش لاتيه, Spanish Latte]
about: إسبريسو وحليب يحلّيهما الحليب المكثف، يُشرب ساخنًا أو على الثلج.
course: drink
serves: 2
minutes: {prep: 5, cook: 3}
picture: hot-drink cream
steps:
- do: نقسم الحليب المكثف على الأكواب، ونصب عليه الإسبريسو الساخن ونقلّب حتى يمتزجا.
  add: [condensed-milk 4 tbsp or condensed-coconut-milk, espresso 120 ml (محضّر ساخن)]
- do: نسخّن الحليب على نار متوسطة 3 دقائق ونحن نخفقه بسرعة. للنسخة الباردة نتركه بلا تسخين.
  add: [milk 320 ml or oat-milk]
  timer: 3
  skill: [whisk]
  cue: يتصاعد بخاره وتعلوه رغوة دون أن يغلي.
- do: نصبه في الأكواب ونضع رغوته على الوجه، ونضيف الثلج إن أردناه باردًا.
  add: [ice optional]
