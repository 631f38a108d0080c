title: مسقعة باللحمة المفرومة
aliases: [مصقعة باللحم المفروم, مسقعة بالعصاج, صينية باذنجان باللحم المفروم, Mesaqaa with Minced Beef]
about: طبقتان من الباذنجان والفلفل بينهما لحم معصّج، تُسقيان بالصلصة وتُخبزان.
course: main
serves: 5
minutes: {prep: 20, cook: 70}
equipment: [فرن, صينية]
picture: tray-bake red
steps:
- do: ندهن الباذنجان والفلفل الرومي بالزيت ونرشهما بالملح، ونشويهما في فرن مسخّن على 220 درجة 25 دقيقة.
  add: [eggplant 1 kg (حلقات), green-bell-pepper 2 (شرائح), vegetable-oil 5 tbsp, salt 0.75 tsp]
  timer: 25
  skill: [roast]
  cue: يلين الباذنجان ويتحمر.
- do: نقلّب البصل واللحم في الزيت مع البهارات والملح على نار فوق المتوسطة 12 دقيقة.
  add: [onion 1 (مفروم), minced-beef 400 g, vegetable-oil 1 tbsp, mixed-spice 1 tsp, salt 0.5 tsp]
  timer: 12
  skill: [brown]
  cue: يجف ماء اللحم ولا أثر للون الوردي.
- do: نشوّح الثوم في الزيت في قدر صغيرة، ونضيف الخل والطماطم المصفاة والماء والملح، ونغليها 8 دقائق.
  add: [garlic 5 (مهروس), vegetable-oil 1 tbsp, vinegar 1 tbsp, passata 500 ml, water 120 ml, salt 0.5 tsp]
  timer: 8
  skill: [reduce]
  cue: تثخن الصلصة قليلًا.
- do: نفرش نصف الباذنجان في الصينية، ثم اللحم، ثم باقي الباذنجان والفلفل، ونصب الصلصة.
  skill: [layer]
- do: نخبزها في الفرن على 200 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تتسبك الصلصة وتتحمر الأطراف.
