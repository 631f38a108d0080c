title: شوربة الميسو
aliases: [حساء ميسو, Miso Soup]
about: ترافق الأرز في وجبات اليابان، ولا تُغلى بعد إضافة الميسو.
course: soup
serves: 4
minutes: {prep: 8, cook: 7, wait: 5}
picture: soup cream
steps:
- do: ننقع الواكامي في ماء بارد 5 دقائق ونعصره.
  add: [wakame 4 g]
  wait: 5
- do: نغلي الداشي ونسخّن فيه التوفو والواكامي دقيقتين.
  add: [dashi 850 ml or vegetable-stock, silken-tofu 200 g (مكعبات)]
  timer: 2
  skill: [simmer]
  cue: تطفو المكعبات.
- do: نطفئ النار، ونذيب الميسو في مغرفة من المرق ونعيده، وننثر البصل الأخضر.
  add: [miso 3.5 tbsp, green-onion 1]
