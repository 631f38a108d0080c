title: الدجاج المفنّد
aliases: [دجاج مفند, دجاج مغلف بالبيض, Chicken Mefenned]
about: من أطباق الضيافة المغربية القديمة، يُطهى دجاجه بالزعفران ثم يُغلَّف بالبيض والبقدونس ويُحمَّر.
course: main
serves: 4
minutes: {prep: 25, cook: 75, wait: 15}
picture: roast golden
steps:
- do: نطهو الدجاج مع البصل والثوم والزيت والبهارات والملح والماء في قدر مغطاة على نار هادئة 50 دقيقة، ونقلبه مرة.
  group: للدجاج
  add: [chicken 1.4 kg (أرباع), onion 2 (مبشور), garlic 3 (مهروس), olive-oil 2 tbsp, ground-ginger 1 tsp, black-pepper 0.5 tsp, saffron pinch, salt 1.25 tsp, water 300 ml]
  timer: 50
  skill: [simmer]
  cue: تخرج من الفخذ عصارة صافية ويبقى الدجاج متماسكًا.
- do: نرفع الدجاج ونتركه يفتر 15 دقيقة، ثم نجفف سطحه.
  wait: 15
- do: نضيف الليمون المخلل إلى المرق، ونغليه مكشوفًا على نار متوسطة 12 دقيقة.
  add: [preserved-lemon 0.5 (مفروم)]
  timer: 12
  skill: [reduce]
  cue: يصير صلصة كثيفة.
- do: نخفق البيض مع البقدونس والكمون والملح في طبق عميق.
  group: للغلاف
  add: [egg 5, parsley 0.5 (مفروم ناعمًا), cumin 1 tsp, salt 0.25 tsp]
  skill: [whisk]
- do: نغمس القطع في البيض ونحمّرها في الزيت على دفعتين على نار متوسطة 6 دقائق، ونقلبها ونصب عليها من باقي البيض بالملعقة كلما تماسكت طبقة.
  add: [vegetable-oil 5 tbsp]
  timer: 6
  skill: [pan-fry]
  cue: يصير الغلاف ذهبيًا ولا يبقى فيه بيض سائل.
- do: نقدمه فورًا وبجانبه صلصته.
