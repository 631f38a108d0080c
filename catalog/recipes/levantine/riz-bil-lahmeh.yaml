title: أرز باللحمة المفرومة
aliases: [رز باللحم المفروم, رز بلحمة, رز مفلفل باللحمة, حشوة الرز, Rice with Minced Meat]
about: أرز مبهّر يُطبخ مع اللحم المفروم في قدر واحدة، ويؤكل مع اللبن.
course: main
serves: 4
minutes: {prep: 10, cook: 38, wait: 20}
picture: rice-platter brown
steps:
- do: ننقع الأرز بعد غسله 20 دقيقة ثم نصفيه.
  add: [basmati-rice 350 g]
  wait: 20
  skill: [soak]
- do: نسخّن السمن في قدر على نار متوسطة، ونحمّص فيه اللوز دقيقتين ثم نرفعه بملعقة مثقبة.
  add: [sliced-almond 40 g optional, ghee 2 tbsp or olive-oil]
  timer: 2
  skill: [toast]
  cue: يصير أشقر.
- do: نقلّب البصل واللحم في القدر نفسها ونفتته 12 دقيقة، ثم نضيف البهارات والقرفة والملح.
  add: [onion 1 (مفروم ناعمًا), minced-beef 450 g, seven-spice 2 tsp, cinnamon 0.5 tsp, salt 1.75 tsp]
  timer: 12
  skill: [brown]
  cue: يتحمر اللحم ولا أثر للون الوردي.
- do: نقلّب معه الأرز ونصب الماء، وعند الغليان نغطي ونطهو على أهدأ نار 18 دقيقة.
  add: [water 600 ml (ساخن)]
  timer: 18
  skill: [absorb-rice]
  cue: تنضج الحبات ولا يبقى ماء في القاع.
- do: نغرفه وننثر اللوز، ونقدمه مع الزبادي.
  add: [yogurt 300 g optional]
