title: اللسان المشرمل
aliases: [لسان البقر بالزيتون المغربي, Moroccan Beef Tongue]
about: لسان يُسلق ويُقشَّر ثم يُطهى شرائح في الثوم والكمون، ويؤكل ساخنًا أو باردًا.
course: main
serves: 6
minutes: {prep: 25, cook: 180}
picture: stew red
steps:
- do: نغسل اللسان ونسلقه مع ورق الغار في ماء يغمره على نار هادئة 150 دقيقة والقدر مغطاة، ونزيد الماء إن نقص.
  add: [tongue 1.2 kg, bay-leaf 2, water]
  timer: 150
  skill: [boil]
  cue: تدخله السكين بسهولة.
- do: ننزع جلده وهو دافئ، ونقطعه شرائح.
- do: نضعه مع الطماطم والثوم وزيت الزيتون والبهارات والملح ومغرفتين من مرقه، ونطهوه 20 دقيقة.
  add: [tomato 3 (مبشورة), garlic 5, olive-oil 4 tbsp, paprika 2 tsp, cumin 2 tsp, salt 1.25 tsp]
  timer: 20
  skill: [simmer]
  cue: تثخن الصلصة.
- do: نضيف الزيتون والكزبرة الخضراء والليمون المخلل ونكمل 10 دقائق.
  add: [green-olive 100 g, cilantro 0.5, preserved-lemon 0.5]
  timer: 10
  cue: يظهر الزيت على الوجه.
