title: ريزي إي بيزي
aliases: [أرز البندقية بالبازلاء, Risi e Bisi]
about: أرز بين الحساء والريزوتو، كان يُقدم لدوق البندقية في عيد المدينة.
course: main
serves: 4
minutes: {prep: 10, cook: 30}
picture: rice-bowl green
steps:
- do: نشوّح البصل في الزبدة على نار هادئة 6 دقائق.
  add: [onion 1 (مفروم), butter 50 g or olive-oil]
  timer: 6
  skill: [saute]
  cue: يصير شفافًا.
- do: نضيف البازلاء والمرق والملح ونغليها 5 دقائق.
  add: [green-pea 400 g, vegetable-stock 1.2 l, salt 1.25 tsp]
  timer: 5
  skill: [boil]
  cue: يزهو لون البازلاء.
- do: نضيف الأرز دفعة واحدة ونطهوه على نار متوسطة 16 دقيقة، ونحرك بين حين وآخر.
  add: [arborio-rice 250 g]
  timer: 16
  skill: [simmer]
  cue: ينضج ويبقى رخوًا يؤكل بالملعقة.
- do: نقلّب البارميزان والبقدونس ونقدمه فورًا.
  add: [parmesan 60 g optional, parsley 2 tbsp (مفروم)]
