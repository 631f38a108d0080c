title: معكرونة مسلوقة
aliases: [مكرونة مسلوقة, سلق المكرونة, مكرونة بالزبدة, مكرونة سادة, Plain Boiled Pasta]
about: معكرونة لا تلتصق ولا تتعجن، تؤكل بالزبدة أو مع أي صلصة.
course: side
serves: 4
minutes: {prep: 3, cook: 20}
picture: short-pasta cream
steps:
- do: نملأ قدرًا كبيرة بالماء إلى ثلثيها، ونغليه على نار عالية ثم نضيف الملح.
  add: [water, salt 1 tbsp (لماء السلق)]
  cue: يغلي بفقاعات كبيرة.
- do: نضيف المعكرونة ونحركها فورًا، ونسلقها مكشوفة نحو 10 دقائق أو بحسب العبوة، مع التحريك بين حين وآخر.
  add: [pasta 400 g or gluten-free-pasta]
  timer: 10
  skill: [boil-pasta]
  cue: تلين مع مقاومة خفيفة عند المضغ، ولا يبقى في وسطها خط أبيض.
- do: نحتفظ بقليل من ماء السلق ونصفيها دون شطف، ثم نعيدها إلى القدر ونقلّبها مع الزبدة والفلفل الأسود وما يكفي من مائها لتلمع.
  add: [butter 30 g or olive-oil 2 tbsp, black-pepper pinch optional]
