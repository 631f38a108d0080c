title: سوشي نيغيري بالروبيان
aliases: [نيجيري, ايبي سوشي, Ebi Nigiri]
about: يُسلق الروبيان مشكوكًا في عود حتى لا يتقوس، ثم يُفتح فوق لقمة أرز.
course: side
serves: 4
minutes: {prep: 40, cook: 3}
picture: sushi pink oval
steps:
- do: نتبل الأرز المطبوخ دافئًا بالخل والسكر والملح ونغطيه بفوطة رطبة.
  add: [cooked-rice 340 g (قصير الحبة), rice-vinegar 2 tbsp, sugar 2 tsp, salt 0.5 tsp]
- do: نشك الروبيان بقشره طولًا في أعواد الشواء، ونسلقه 3 دقائق ثم نبرّده بالماء.
  add: [jumbo-shrimp 16, skewer 16]
  timer: 3
  skill: [skewer, boil]
  cue: يصير ورديًا معتمًا.
- do: نسحب الأعواد ونقشره إلا الذيل، ونشق بطنه ونفتحه وننزع عرقه.
  skill: [clean-seafood]
- do: نشكّل الأرز بيد مبللة أصابع صغيرة، ونمسحها بالواسابي ونضغط الروبيان فوقها.
  add: [wasabi 1 tsp optional]
