title: ماندو كوري بالكيمتشي
aliases: [ماندو, دمبلنغ كوري, Kimchi Mandu]
about: دمبلنغ رأس السنة الكورية، يُضم طرفاه فيصير كالقبعة.
course: main
serves: 4
minutes: {prep: 50, cook: 20}
equipment: [قدر بخار]
picture: dumplings cream ring
steps:
- do: نسلق الشعيرية الزجاجية 6 دقائق ونفرمها.
  add: [glass-noodle 40 g]
  timer: 6
  cue: تشف.
- do: نعصر الكيمتشي والتوفو جيدًا، ونخلطهما بالشعيرية واللحم والثوم والبصل الأخضر وزيت السمسم والملح.
  add: [kimchi 220 g (مفروم), tofu 180 g optional, minced-beef 220 g, garlic 2, green-onion 3, sesame-oil 1 tbsp optional, salt 0.5 tsp]
- do: نحشو رقائق الدمبلنغ ونغلقها أهلّة بحواف مبللة، ثم نلصق طرفي كل هلال.
  add: [dumpling-wrapper 30]
  skill: [pleat-dumplings]
- do: نبخّرها في سلة مدهونة بالزيت 12 دقيقة.
  add: [vegetable-oil 1 tsp]
  timer: 12
  skill: [steam]
  cue: يبلغ قلبها 74 درجة.
