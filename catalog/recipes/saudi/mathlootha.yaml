title: مثلوثة
aliases: [المثلوثة, مثلوثه, Mathlootha]
about: "ثلاث طبقات في صحن واحد: جريش وقرصان وأرز، من ولائم نجد."
course: main
labels: [guests]
serves: 8
minutes: {prep: 45, cook: 150}
equipment: [فرن]
picture: rice-platter yellow
steps:
- do: نسلق الدجاج في الماء مع البصل والبهارات واللومي والملح في قدر مغطاة 45 دقيقة، ثم نرفعه ونصفي المرق.
  group: للمرق
  add: [chicken 2 kg (أنصاف), water 3.5 l, onion 2, kabsa-spice 2 tbsp, dried-lime 2, salt 1.5 tbsp]
  timer: 45
  skill: [boil]
  cue: تخرج من الفخذ عصارة صافية.
- do: نطهو الجريش في ثلث المرق مغطى على نار هادئة 75 دقيقة، ونحركه أحيانًا ونزيد ماء ساخنًا إن جف، ونضيف اللبن والكمون في آخرها ونضربه.
  group: للجريش
  add: [cracked-wheat 200 g, buttermilk 2 cup, cumin 1 tsp]
  timer: 75
  skill: [beat-porridge]
  cue: يصير ناعمًا ثخينًا.
- do: نطهو القرع والكوسا ومعجون الطماطم في نصف المرق الباقي 20 دقيقة، ثم نغمر فيه الرقاق.
  group: للقرصان
  add: [pumpkin 300 g (مكعبات), zucchini 2 (مقطعة), tomato-paste 2 tbsp, regag 200 g]
  timer: 20
  skill: [stew]
  cue: تلين الخضار.
- do: نصب على الأرز المغسول من باقي المرق ما يعلوه بعقلة إصبع، ونطهوه مغطى على نار هادئة 20 دقيقة.
  group: للأرز والتقديم
  add: [basmati-rice 500 g]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل.
- do: ندهن الدجاج بالسمن ونحمّره تحت الشواية 8 دقائق.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 8
  skill: [broil]
  cue: يتحمر الجلد.
- do: نفرد الجريش ثم القرصان ثم الأرز، ونضع الدجاج فوقها.
  skill: [layer]
