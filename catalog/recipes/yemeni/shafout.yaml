title: شفوت
aliases: [شفوط, شفوت باللحوح, Shafoot]
about: لحوح مشرّب بلبن أخضر بالأعشاب، يُفتتح به الغداء ولا تخلو منه مائدة رمضان في اليمن.
course: salad
labels: [classic, ramadan, guests]
serves: 4
minutes: {prep: 15, wait: 20}
equipment: [خلاط]
picture: fatteh green
steps:
- do: نخلط اللبن بالكزبرة الخضراء والنعناع والكراث والثوم والفلفل الحار والكمون والملح في الخلاط.
  add: [buttermilk 750 ml or soy-yogurt 600 g, cilantro 0.5, mint 0.25, baladi-leek 30 g, garlic 1, green-chili 1, cumin 0.5 tsp, salt 0.75 tsp]
  skill: [blend]
- do: نفرش اللحوح في طبق واسع وثقوبه إلى أعلى، ونصب عليه اللبن.
  add: [lahoh 3]
  skill: [layer]
- do: نتركه في الثلاجة 20 دقيقة ليتشرب.
  wait: 20
- do: نزينه بالخيار والطماطم والرمان.
  add: [cucumber 1 (مفروم), tomato 1 (مفرومة), pomegranate 0.5 optional]
  skill: [chop]
