title: برياني لكناو
aliases: [برياني أوادي, Lucknowi Biryani]
about: برياني فاتح عطِر، يُطهى لحمه أولًا ويُسقى أرزه بالمرق المصفّى والحليب.
course: main
serves: 6
minutes: {prep: 45, cook: 125, wait: 30}
picture: rice-platter yellow
steps:
- do: نقلي البصل في السمن 15 دقيقة ونرفع نصفه.
  add: [onion 2 (شرائح رفيعة), ghee 100 g or vegetable-oil]
  timer: 15
  skill: [caramelise-onions]
  cue: يصير ذهبيًا.
- do: نضيف اللحم ومعجون الزنجبيل والثوم والبهارات والملح، ثم الزبادي على دفعات، ونقلّب 12 دقيقة.
  add: [bone-in-lamb 1 kg, ginger-garlic-paste 2 tbsp, cardamom 8, clove 5, cinnamon-stick 1, mace 0.5 tsp, white-pepper 1 tsp, salt 2 tsp, yogurt 200 g or coconut-yogurt]
  timer: 12
  skill: [bhuna]
  cue: ينفصل السمن.
- do: نصب الماء ونغطي على نار هادئة 65 دقيقة، ثم نرفع اللحم ونصفّي المرق.
  add: [water 2 cup]
  timer: 65
  skill: [braise]
  cue: يطرى اللحم ويبقى نحو نصف السائل.
- do: نغسل الأرز وننقعه 30 دقيقة.
  group: للأرز
  add: [basmati-rice 600 g]
  wait: 30
- do: نسلقه في ماء وفير مع الملح 5 دقائق ونصفيه.
  add: [salt (لماء السلق)]
  timer: 5
  skill: [boil]
  cue: يلين ظاهر الحبة دون قلبها.
- do: نضع اللحم ومرقه في القدر وفوقه الأرز، ونسقيه الحليب مع الزعفران وماء الكادي وماء الورد وننثر البصل. نحكم الغطاء على نار هادئة 25 دقيقة.
  add: [milk 100 ml or water, saffron pinch, kewra-water 2 tsp, rose-water 1 tsp]
  timer: 25
  skill: [layer, dum]
  cue: يتشرب الأرز المرق وتتفرق حباته.
