title: ريزوتو بالهليون
aliases: [ريزوتو الأسبراجس, Asparagus Risotto]
about: ريزوتو الربيع في فينيتو، تُطهى السيقان مع الأرز وتؤخَّر الرؤوس.
course: main
serves: 4
minutes: {prep: 15, cook: 30}
picture: rice-bowl green
steps:
- do: نشوّح البصل وسيقان الهليون في زيت الزيتون على نار متوسطة 6 دقائق، ونترك الرؤوس جانبًا.
  add: [onion 1 (مفروم), asparagus 450 g (مقطع), olive-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نقلّب الأرز والملح حتى يسخن، ثم نضيف المرق الساخن مغرفة مغرفة مع التحريك 13 دقيقة.
  add: [arborio-rice 320 g, salt 1.25 tsp, vegetable-stock 1.1 l]
  timer: 13
  skill: [risotto]
  cue: يبقى في قلب الحبة قليل من القساوة.
- do: نضيف الرؤوس وبقية المرق ونكمل 5 دقائق.
  timer: 5
  cue: تنضج الحبات وتبقى الرؤوس خضراء.
- do: نطفئ النار ونقلّب الزبدة والبارميزان.
  add: [butter 40 g or olive-oil 2 tbsp, parmesan 60 g optional]
