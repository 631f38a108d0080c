title: شربة شعير بالقرنيط
aliases: [شربة قرنيط, تشيش بالقرنيط, Tunisian Octopus Soup]
about: حساء جزر قرقنة، من الأخطبوط والشعير المجروش والكمون.
course: soup
serves: 5
minutes: {prep: 15, cook: 95}
picture: soup red
steps:
- do: نقلّب الأخطبوط والبصل في الزيت مع معجون الطماطم والهريسة والثوم 10 دقائق.
  add: [octopus 600 g (منظف ومقطع), onion 1 (مفروم), olive-oil 4 tbsp, tomato-paste 2 tbsp, harissa 2 tsp, garlic 4]
  timer: 10
  cue: ينكمش الأخطبوط ويحمرّ.
- do: نضيف الماء ونغطيه على نار هادئة 55 دقيقة.
  add: [water 2 l]
  timer: 55
  skill: [simmer]
  cue: تدخله الشوكة بسهولة.
- do: نضيف الشعير والكمون والملح ونطبخه 30 دقيقة مع التحريك، ونقدّمه بالليمون.
  add: [barley-grit 120 g, cumin 2 tsp, salt 1 tsp, lemon 1]
  timer: 30
  cue: يلين الشعير ويثخن الحساء.
