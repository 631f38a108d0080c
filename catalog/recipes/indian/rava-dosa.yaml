title: رافا دوسا
aliases: [دوسا السميد, Rava Dosa]
about: دوسا مخرّمة كالشبكة لا تحتاج إلى تخمير، يُسكب خليطها السائل سكبًا ولا يُفرد.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 35, wait: 20}
equipment: [صاج]
picture: pancakes golden
steps:
- do: نخفق السميد ودقيق الأرز والدقيق والملح مع الماء، ونتركه 20 دقيقة.
  add: [fine-semolina 90 g, rice-flour 90 g, flour 40 g, salt 1 tsp, water 680 ml]
  wait: 20
  skill: [mix-batter]
- do: نضيف البصل والفلفل الأخضر والزنجبيل والكمون والفلفل الأسود، ونحرّك من القاع قبل كل غرفة.
  add: [onion 1 (مفروم ناعمًا), green-chili 1, ginger 10 g (مفروم), cumin-seed 1 tsp, black-pepper 0.5 tsp]
- do: نسكب الخليط من ارتفاع على صاج شديد السخونة دون سد الثقوب، ونقطّر السمن ونطهو على نار متوسطة 4 دقائق ثم نطويها.
  add: [ghee 4 tbsp or vegetable-oil]
  timer: 4
  skill: [thin-batter]
  cue: تصير ذهبية وترتفع حوافها.
