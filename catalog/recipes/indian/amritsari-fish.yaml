title: سمك أمريتساري
aliases: [باكورا السمك, سمك مقلي هندي, Amritsari Fish]
about: سمك مقلي في دقيق الحمص والنانخة، من أكلات شوارع أمريتسار.
course: main
serves: 4
minutes: {prep: 15, cook: 15, wait: 20}
picture: fritters orange finger
steps:
- do: نتبّل السمك بعصير الليمون ومعجون الزنجبيل والثوم والملح 20 دقيقة.
  add: [white-fish-fillet 600 g (أصابع عريضة), lemon-juice 2 tbsp, ginger-garlic-paste 1 tbsp, salt 1.25 tsp]
  wait: 20
  skill: [marinate]
- do: نخلط دقيق الحمص ودقيق الأرز والنانخة والفلفل الكشميري بالماء خليطًا سميكًا، ونقلّب فيه السمك.
  add: [chickpea-flour 100 g, rice-flour 2 tbsp, ajwain 1 tsp, kashmiri-chili 2 tsp, water 100 ml]
  skill: [mix-batter]
- do: نقليه في زيت غزير على 180 درجة 5 دقائق لكل دفعة، ونرش عليه الشات ماسالا.
  add: [vegetable-oil (للقلي), chaat-masala 1 tsp optional]
  timer: 5
  skill: [deep-fry]
  cue: تقرمش القشرة ويبيضّ الداخل.
