title: بابا غنوج شامي
aliases: [بابا غنوج, بابا غنوش, سلطة الراهب, Baba Ghanoush]
about: بابا غنوج في سوريا بلا طحينة، فهو باذنجان مشوي مع خضار مفرومة ودبس رمان.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15, cook: 45, wait: 15}
equipment: [فرن]
picture: dip brown
steps:
- do: نثقب الباذنجان ونشويه في فرن مسخَّن إلى 240 درجة 45 دقيقة.
  add: [eggplant 800 g]
  timer: 45
  skill: [roast]
  cue: يسودّ القشر ويطرى اللب تمامًا.
- do: نقشّره ونصفيه 15 دقيقة، ثم نفرمه بالسكين.
  wait: 15
  skill: [drain]
- do: نضيف الطماطم والفلفل الرومي والبقدونس مفرومة ناعمًا.
  add: [tomato 1, green-bell-pepper 1, parsley 0.25]
  skill: [chop]
- do: نتبّله بالثوم ودبس الرمان وعصير الليمون وزيت الزيتون والملح، ونزيّنه بحب الرمان.
  add: [garlic 2 (مهروس), pomegranate-molasses 1.5 tbsp, lemon-juice 2 tbsp, olive-oil 3 tbsp, salt 0.75 tsp, pomegranate 0.25 optional]
  skill: [dress]
