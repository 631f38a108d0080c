title: تبسي باذنجان
aliases: [تبسي, تبسي بيتنجان, Tepsi Baytinijan]
about: صينية عراقية من شرائح الباذنجان والبطاطس وأقراص اللحم، اسمها من الكلمة التركية للصينية.
course: main
serves: 5
minutes: {prep: 30, cook: 75}
equipment: [فرن]
picture: tray-bake red
steps:
- do: نحمّر شرائح الباذنجان والبطاطس في الزيت على دفعات 20 دقيقة.
  add: [eggplant 2, potato 2, vegetable-oil 0.5 cup]
  timer: 20
  skill: [pan-fry]
  cue: تصير ذهبية من الوجهين.
- do: نخلط اللحم بالثوم والبهارات والملح، ونشكّله أقراصًا صغيرة نحمّرها 6 دقائق.
  add: [minced-beef 400 g, garlic 4 (مهروس), mixed-spice 2 tsp, salt 0.75 tsp]
  timer: 6
  cue: تتحمر من الخارج.
- do: نرصّ الباذنجان والبطاطس واللحم في صينية، ونغطيها بحلقات البصل والفلفل والطماطم.
  add: [onion 2, green-bell-pepper 1, tomato 3]
  skill: [layer]
- do: نذيب معجون الطماطم ودبس الرمان والملح في الماء ونصبه عليها، ونخبزها في فرن مسخّن على 200 درجة 45 دقيقة.
  add: [tomato-paste 3 tbsp, pomegranate-molasses 1 tbsp, salt 1.25 tsp, water 2 cup]
  timer: 45
  cue: تثخن الصلصة واللحم ناضج من الداخل.
