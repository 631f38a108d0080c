title: باد تاي بالروبيان
aliases: [باد تاي, نودلز تايلندية, Pad Thai]
about: أشهر نودلز تايلاند، حموضتها من التمر الهندي وحلاوتها من سكر النخيل.
course: main
serves: 3
minutes: {prep: 20, cook: 10, wait: 40}
picture: noodles orange
steps:
- do: ننقع نودلز الأرز في ماء فاتر 40 دقيقة ونصفيها.
  add: [rice-noodle 220 g]
  wait: 40
  skill: [soak]
- do: نمرس التمر الهندي في الماء الساخن ونصفيه، ونذيب فيه سكر النخيل وصلصة السمك.
  add: [tamarind 35 g, water 130 ml, palm-sugar 50 g, fish-sauce 2.5 tbsp or soy-sauce]
- do: نقلّب الروبيان والشالوت والثوم في الزيت على نار قوية 3 دقائق، ونرفع الروبيان.
  add: [shrimp 250 g or tofu, shallot 2, garlic 3, vegetable-oil 3 tbsp]
  timer: 3
  skill: [stir-fry]
  cue: يتورد الروبيان.
- do: نضيف النودلز والصلصة ونقلّب 4 دقائق، ونزيحها في آخرها لنطهو البيض بجانبها.
  add: [egg 2 optional]
  timer: 4
  cue: تطرى النودلز ويتماسك البيض.
- do: نعيد الروبيان مع براعم الماش والثوم المعمر ونقلّب دقيقة، ونقدمه بالفول السوداني والليمون الأخضر.
  add: [bean-sprout 120 g optional, chive 0.5, peanut 40 g optional (مجروش), lime 1]
  timer: 1
  cue: تذبل البراعم قليلًا.
