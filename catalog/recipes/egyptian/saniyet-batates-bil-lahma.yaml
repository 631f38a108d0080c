title: صينية بطاطس باللحمة
aliases: [طاجن بطاطس باللحمة, بطاطس باللحمة في الفرن, صينية بطاطا باللحم, Egyptian Potato and Beef Tray]
about: حلقات بطاطس تنضج في الفرن بمرق اللحم والطماطم، وتُقدَّم مع الأرز بالشعيرية.
course: main
labels: [classic]
serves: 5
minutes: {prep: 20, cook: 130}
equipment: [فرن, صينية عميقة]
picture: tray-bake red disc
steps:
- do: نحمّر اللحم في السمن على نار عالية 8 دقائق.
  add: [stewing-beef 600 g (مكعبات), ghee 2 tbsp or vegetable-oil]
  timer: 8
  skill: [brown]
  cue: يتحمر من كل جانب.
- do: نضيف الماء وورق الغار والملح، ونغطي القدر ونطهو على نار هادئة 60 دقيقة.
  add: [water 700 ml (ساخن), bay-leaf 2, salt 0.75 tsp]
  timer: 60
  skill: [simmer]
  cue: يقارب اللحم النضج وينقص المرق إلى نصفه.
- do: نرصّ البطاطس والبصل والفلفل الرومي في الصينية وندسّ بينها اللحم.
  add: [potato 1 kg (حلقات بسمك الإصبع), onion 2 (حلقات), green-bell-pepper 1 (حلقات)]
  skill: [layer]
- do: نخلط المرق وهو ساخن بالطماطم المصفاة والثوم والبهارات والملح، ونصبه حتى يقارب وجه البطاطس.
  add: [passata 400 ml, garlic 5 (مهروس), mixed-spice 1.5 tsp, salt 1 tsp]
- do: نغطي الصينية بإحكام ونخبزها في فرن مسخّن على 200 درجة 45 دقيقة.
  timer: 45
  skill: [bake]
  cue: تلين البطاطس ويطرى اللحم.
- do: نكشفها ونعيدها 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يتحمر وجهها.
