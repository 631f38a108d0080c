title: لبلابي تونسي
aliases: [لبلابي, صحفة لبلابي, Lablabi]
about: حمص بمرقه على خبز بائت يفتّه الزبون بنفسه، فطور الشتاء في تونس العاصمة.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 100, wait: 600}
picture: fatteh orange
steps:
- do: ننقع الحمص 10 ساعات ونصفيه.
  add: [chickpea 300 g]
  wait: 600
- do: نغليه في الماء ثم نغطيه على نار هادئة 90 دقيقة، ونزيد ماء مغليًا ليبقى مغمورًا.
  add: [water 2 l]
  timer: 90
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الثوم والكمون والملح ونغليه 10 دقائق.
  add: [garlic 5 (مهروس), cumin 1 tbsp, salt 1.5 tsp]
  timer: 10
  cue: يتعكر المرق وتفوح رائحته.
- do: نفتّ الخبز في صحون عميقة ونغمره بالحمص ومرقه.
  add: [baguette 1 (بائت) or gluten-free-bread 6]
- do: نضع فوقه الهريسة وزيت الزيتون والقبار والتونة والبيض، ونخلط عند الأكل.
  add: [harissa 4 tsp, olive-oil 4 tbsp, caper 1 tbsp, canned-tuna 120 g optional, boiled-egg 4 optional]
