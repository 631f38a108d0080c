title: صينية دجاج وبطاطس بالبشاميل
aliases: [دجاج بالبشاميل, بطاطس بالبشاميل والدجاج, فراخ بالبشاميل, غراتان الدجاج, كراتان بالدجاج, Chicken and Potato Gratin]
about: بطاطس وقطع دجاج تحت صلصة بيضاء محمّرة الوجه، تكثر على سفرة رمضان.
course: main
labels: [ramadan]
serves: 5
minutes: {prep: 20, cook: 55}
equipment: [فرن, صينية]
picture: tray-bake golden
steps:
- do: نسلق البطاطس في ماء مملح 8 دقائق، ونصفيها ونفرشها في الصينية.
  add: [potato 800 g (مكعبات), water, salt]
  timer: 8
  skill: [boil]
  cue: تلين دون أن تتفتت.
- do: نقلّب البصل والدجاج في الزيت مع الثوم والبهارات والملح 10 دقائق على نار فوق المتوسطة، ونوزعها على البطاطس.
  add: [onion 1 (مفروم), chicken-breast 500 g (مكعبات), vegetable-oil 2 tbsp, garlic 2 (مهروس), mixed-spice 1 tsp, salt 0.75 tsp]
  timer: 10
  skill: [saute]
  cue: يجف ماؤه ولا أثر للون الوردي.
- do: نقلّب الدقيق في الزبدة على نار متوسطة حتى يرغو، ثم نصب الحليب تدريجيًا مع الملح ونخفق 7 دقائق.
  add: [flour 50 g or rice-flour, butter 50 g or vegan-butter, milk 750 ml or oat-milk or rice-milk, salt 0.5 tsp]
  timer: 7
  skill: [roux]
  cue: تثخن الصلصة وتنعم.
- do: نغطي الصينية بالصلصة وننثر الموزاريلا، ونخبزها في فرن مسخّن على 200 درجة 25 دقيقة.
  add: [mozzarella 120 g optional (مبشورة)]
  timer: 25
  skill: [bake]
  cue: تبقبق أطرافها ويتبقع وجهها بالذهبي.
