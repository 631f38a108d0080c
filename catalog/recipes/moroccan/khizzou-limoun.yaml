title: سلطة الجزر بالبرتقال وماء الزهر
aliases: [خيزو بالليمون, Moroccan Carrot and Orange Salad]
about: سلطة حلوة كثيرة العصير تؤكل بالملعقة بين أطباق الوليمة.
course: salad
serves: 4
minutes: {prep: 15, wait: 30}
picture: salad orange
steps:
- do: نبشر الجزر ناعمًا، ونقشّر البرتقال ونقطعه قطعًا صغيرة.
  add: [carrot 400 g, orange 1]
  skill: [grate]
- do: نخلطهما بعصير البرتقال والسكر وماء الزهر، ونبرّد السلطة 30 دقيقة.
  add: [orange-juice 250 ml, sugar 1.5 tbsp, orange-blossom-water 2 tsp]
  wait: 30
- do: نرش القرفة عند التقديم.
  add: [cinnamon 0.25 tsp]
