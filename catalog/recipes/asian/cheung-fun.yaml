title: لفائف الأرز الكانتونية بالروبيان
aliases: [تشونغ فان, Cheung Fun]
about: رقائق حريرية من خليط الأرز تُبخّر في صينية ثم تُلف.
course: breakfast
serves: 4
minutes: {prep: 25, cook: 30, wait: 20}
equipment: [قدر بخار, صينية معدنية صغيرة]
picture: rolls white
steps:
- do: نخفق دقيق الأرز ونشا التابيوكا والماء والملح، ونترك الخليط 20 دقيقة.
  add: [rice-flour 130 g, tapioca-starch 50 g, water 440 ml, salt 0.25 tsp]
  wait: 20
  skill: [mix-batter]
- do: ندهن الصينية بالزيت، ونحرّك الخليط ونصب منه طبقة رقيقة، وننثر الروبيان والبصل الأخضر ونبخّرها 4 دقائق.
  add: [vegetable-oil 2 tbsp, shrimp 200 g (قطع صغيرة), green-onion 2]
  timer: 4
  skill: [thin-batter, steam]
  cue: تنتفخ الرقاقة ويتورد الروبيان.
- do: نلفها بمكشطة مدهونة بالزيت ونكرر مع الباقي.
- do: نذيب السكر في الماء الساخن وصلصة الصويا ونسكبها على اللفائف.
  add: [sugar 2 tsp, water 3 tbsp, soy-sauce 2 tbsp or coconut-aminos]
