title: تشاو فان باللحم
aliases: [نودلز الأرز العريضة باللحم, Beef Chow Fun]
about: نودلز كانتونية عريضة تُقلّب جافة حتى تلتقط نكهة المقلاة الحامية.
course: main
serves: 3
minutes: {prep: 15, cook: 12, wait: 20}
picture: noodles brown
steps:
- do: نتبل اللحم بصلصة الصويا والنشا 20 دقيقة.
  add: [beef-steak 300 g (شرائح رقيقة), soy-sauce 1 tbsp or coconut-aminos, cornstarch 2 tsp]
  wait: 20
  skill: [marinate]
- do: نسلق نودلز الأرز 5 دقائق ونشطفها.
  add: [rice-noodle 250 g (عريضة)]
  timer: 5
  cue: تنثني دون أن تتقطع.
- do: نحمّر اللحم والزنجبيل في الزيت على أقوى نار دقيقتين.
  add: [ginger 10 g (خيوط), vegetable-oil 3 tbsp]
  timer: 2
  skill: [stir-fry]
  cue: تتحمر الشرائح.
- do: نضيف النودلز وصلصة الصويا الداكنة والسكر وبراعم الماش والبصل الأخضر، ونقلّب برفق 3 دقائق.
  add: [dark-soy-sauce 1.5 tbsp or coconut-aminos, sugar 0.5 tsp, bean-sprout 150 g optional, green-onion 4]
  timer: 3
  cue: تتلون وتتلفح أطرافها.
