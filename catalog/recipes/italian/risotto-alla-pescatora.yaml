title: ريزوتو بثمار البحر
aliases: [ريزوتو سي فود, ريزوتو بالجمبري, Seafood Risotto]
about: ريزوتو الصيادين، يُختم بزيت الزيتون ولا يدخله جبن.
course: main
serves: 4
minutes: {prep: 30, cook: 35}
picture: rice-bowl orange
steps:
- do: نفرك بلح البحر وننزع خيوطه ونرمي المكسور، ونطهوه مغطى على نار عالية 5 دقائق. نصفي ماءه فوق مرق السمك الساخن.
  add: [mussel 500 g, fish-stock 1 l or vegetable-stock]
  timer: 5
  skill: [clean-seafood, steam]
  cue: تنفتح الأصداف، ونرمي المغلق.
- do: نشوّح الثوم والحبار في زيت الزيتون على نار متوسطة 5 دقائق، ثم نقلّب معهما الأرز ومعجون الطماطم والملح.
  add: [garlic 3 (مفروم), squid 250 g (حلقات), olive-oil 3 tbsp, arborio-rice 320 g, tomato-paste 1 tbsp, salt 0.5 tsp]
  timer: 5
  skill: [saute]
  cue: يبيضّ الحبار ويجف ماؤه.
- do: نضيف المرق مغرفة مغرفة مع التحريك 14 دقيقة.
  timer: 14
  skill: [risotto]
  cue: يقارب الأرز النضج.
- do: نضيف الروبيان ومغرفة أخيرة ونطهو 4 دقائق.
  add: [shrimp 300 g (مقشر)]
  timer: 4
  cue: يصير الروبيان ورديًا معتمًا.
- do: نطفئ النار ونقلّب بلح البحر وزيت الزيتون والبقدونس وعصير الليمون.
  add: [olive-oil 2 tbsp, parsley 3 tbsp (مفروم), lemon-juice 1 tbsp]
