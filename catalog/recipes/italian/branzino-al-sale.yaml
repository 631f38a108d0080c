title: قاروص في قشرة الملح
aliases: [سمك سي باس بالملح, Branzino al Sale]
about: يحبس الملح بخار السمكة فتنضج طرية دون أن تتملح.
course: main
serves: 3
minutes: {prep: 15, cook: 30, wait: 5}
equipment: [فرن]
picture: whole-fish white
steps:
- do: نحشو بطن السمك بالليمون والبقدونس والثوم ونغلقه جيدًا.
  add: [sea-bass 1 kg (منظف بحراشفه), lemon 1 (شرائح), parsley 15 g, garlic 1]
- do: نبلل الملح بالماء حتى يصير كالرمل الرطب، ونفرش ثلثه تحت السمك ونكبس الباقي فوقه.
  add: [salt 2 kg (خشن للقشرة ولا يؤكل), water 150 ml]
- do: نخبزه على 200 درجة 30 دقيقة.
  timer: 30
  skill: [bake]
  cue: تتصلب القشرة وتبلغ حرارة السمك 63 درجة.
- do: نتركه 5 دقائق، ثم نكسر القشرة وننزع الجلد، ونسقي اللحم بزيت الزيتون.
  add: [olive-oil 2 tbsp]
  wait: 5
