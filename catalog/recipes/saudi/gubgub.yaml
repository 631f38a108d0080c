title: قباقب مسلوقة
aliases: [قبقب, گبگب, Gulf Blue Crab]
about: سلطعون الخليج الأزرق مسلوقًا باللومي والبهار، يُؤكل باليد في ليالي الصيف.
course: main
serves: 4
minutes: {prep: 20, cook: 25}
picture: roast orange
steps:
- do: نفرك السلطعون بالفرشاة ونشطفه.
  add: [crab 2 kg]
- do: نغلي الماء مع اللومي والثوم والبهارات والملح 10 دقائق.
  add: [water 3 l, dried-lime 4, garlic 6, gulf-spice 1.5 tbsp, turmeric 1 tsp, salt 2 tbsp]
  timer: 10
  skill: [boil]
  cue: يتلون الماء.
- do: نضيف السلطعون ونغطيه 14 دقيقة.
  timer: 14
  skill: [boil]
  cue: تصير قشرته برتقالية وداخله أبيض معتمًا.
- do: نرفع الصدفة وننزع الخياشيم، ونقدمه مع الليمون.
  add: [lemon 2]
