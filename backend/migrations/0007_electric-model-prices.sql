-- Up Migration

-- NULL with fewer than 3 such listings. A listing of unknown fuel counts as a combustion car.
ALTER TABLE listing_model_prices
  ADD COLUMN electric_median_gel integer,
  ADD COLUMN combustion_median_gel integer;

CREATE TEMPORARY TABLE medians AS
  SELECT make_key, model_key, year, fuel IS NOT DISTINCT FROM 'electric' AS is_electric,
         percentile_cont(0.5) WITHIN GROUP (ORDER BY price_gel) AS median_gel
  FROM listings WHERE NOT is_awaiting_customs
  GROUP BY make_key, model_key, year, is_electric HAVING count(*) >= 3;

UPDATE listing_model_prices AS prices SET electric_median_gel = medians.median_gel FROM medians
  WHERE (prices.make_key, prices.model_key, prices.year) = (medians.make_key, medians.model_key, medians.year)
    AND is_electric;

UPDATE listing_model_prices AS prices SET combustion_median_gel = medians.median_gel FROM medians
  WHERE (prices.make_key, prices.model_key, prices.year) = (medians.make_key, medians.model_key, medians.year)
    AND NOT is_electric;

DROP TABLE medians;

-- Down Migration

ALTER TABLE listing_model_prices DROP COLUMN electric_median_gel, DROP COLUMN combustion_median_gel;
