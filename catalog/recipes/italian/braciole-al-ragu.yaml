title: براتشولي لفائف اللحم بالصلصة
aliases: [لفائف اللحم النابولية, Braciole al Ragu]
about: لفائف تُطهى ساعات في الجنوب، فتُتبل المعكرونة بصلصتها وتؤكل هي بعدها.
course: main
serves: 4
minutes: {prep: 25, cook: 135}
picture: rolls red finger
steps:
- do: ندق اللحم ونوزع عليه الثوم والبقدونس والبيكورينو والزبيب والصنوبر، ونلفه ونربطه بالخيط.
  add: [beef-steak 700 g (شرائح رقيقة), garlic 2 (مفروم), parsley 4 tbsp, pecorino 60 g optional, raisin 30 g, pine-nut 25 g optional, twine]
  skill: [stuff]
- do: نحمّر اللفائف مع البصل في زيت الزيتون على نار متوسطة 10 دقائق.
  add: [onion 1 (مفروم), olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: تتحمر من كل جانب.
- do: نضيف الطماطم المصفاة والماء والملح، ونغطي القدر ونطهو على أهدأ نار ساعتين. نقلّب اللفائف بين حين وآخر ونزيد ماء ساخنًا إن جفت الصلصة، ثم ننزع الخيط.
  add: [passata 700 g, water 200 ml, salt 1.25 tsp]
  timer: 120
  skill: [braise]
  cue: يطرى اللحم وتدكن الصلصة.
