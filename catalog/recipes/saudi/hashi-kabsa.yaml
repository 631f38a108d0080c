title: كبسة حاشي
aliases: [مضغوط حاشي, كبسة لحم جمل, Camel Kabsa]
about: الحاشي صغير الإبل، ولحمه يحتاج قدر الضغط قبل أن يُضاف إليه الأرز.
course: main
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 105, wait: 15}
equipment: [قدر ضغط]
picture: rice-platter brown
steps:
- do: نحمّر لحم الجمل والبصل في الزيت 15 دقيقة.
  add: [camel 1.3 kg (قطع بدهنها), onion 3 (مفروم), vegetable-oil 3 tbsp]
  timer: 15
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نضيف الثوم والزنجبيل والطماطم والبهارات واللومي والماء، ونطهو تحت الضغط 60 دقيقة.
  add: [garlic 5, ginger 20 g, tomato 3 (مبشورة), kabsa-spice 2 tbsp, dried-lime 3, water 1.1 l]
  timer: 60
  skill: [pressure-cook]
  cue: يخرج البخار بانتظام.
- do: نتركه 15 دقيقة حتى يزول الضغط ثم نفتحه.
  wait: 15
  cue: تدخل الشوكة في اللحم بسهولة.
- do: نضيف الأرز المغسول والملح والفلفل الحار، وحين يغلي نغطيه دون ضغط على نار هادئة 28 دقيقة.
  add: [parboiled-rice 700 g, salt 1 tbsp, green-chili 3]
  timer: 28
  skill: [absorb-rice]
  cue: يتشرب المرق.
