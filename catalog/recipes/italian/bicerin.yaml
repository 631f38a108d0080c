title: بيتشيرين
aliases: [قهوة تورينو بالشوكولاتة, Bicerin]
about: كأس تورينو ذات الطبقات الثلاث، تُشرب دون تحريك.
course: drink
serves: 2
minutes: {prep: 10, cook: 4}
picture: hot-drink brown
steps:
- do: نذيب الشوكولاتة في الحليب على نار هادئة 4 دقائق، ونوزعها في كؤوس تتحمل الحرارة.
  add: [dark-chocolate 70 g, milk 120 ml or oat-milk]
  timer: 4
  skill: [melt]
  cue: تصير ملساء كثيفة.
- do: نصب الإسبريسو فوقها ببطء على ظهر ملعقة.
  add: [espresso 80 ml]
- do: نخفق الكريمة مع السكر قليلًا حتى تثقل وتبقى سائلة، ونسكبها على الوجه.
  add: [whipping-cream 80 ml or coconut-cream, sugar 1 tsp]
  skill: [whisk]
